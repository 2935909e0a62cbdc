import { XStack, YStack } from "@tamagui/stacks";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { SearchField } from "../../components/forms/SearchField";
import { ProfileButton } from "../account/ProfileButton";

/** A console tab whose list, `children`, scrolls under a fixed search field. */
export function SearchTabLayout({ title, subtitle, headerAction, children, ...searchProps }) {
  return (
    <ScreenLayout
      title={title}
      subtitle={subtitle}
      headerTrailing={
        <XStack gap={8}>
          {headerAction}
          <ProfileButton />
        </XStack>
      }
      isScrollable={false}
    >
      <YStack paddingHorizontal="gutter" paddingBottom={12}>
        <SearchField {...searchProps} />
      </YStack>
      {children}
    </ScreenLayout>
  );
}
