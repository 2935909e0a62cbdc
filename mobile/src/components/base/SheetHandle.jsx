import { YStack } from "@tamagui/stacks";

export function SheetHandle() {
  return (
    <YStack
      alignSelf="center"
      width={40}
      height={4}
      borderRadius="round"
      backgroundColor="borderSubtle"
    />
  );
}
