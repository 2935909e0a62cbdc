import { codeRequestSchema } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../components/base/AppText";
import { PressableArea } from "../../components/base/PressableArea";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { useIsKeyboardVisible } from "../../components/base/useIsKeyboardVisible";
import { Wordmark } from "../../components/brand/Wordmark";
import { SubmitButton } from "../../components/forms/BoundFields";
import { useIsNarrowLayout } from "../../components/layout/useIsNarrowLayout";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSignIn } from "../../state/auth/useSignIn";
import { useSession } from "../../state/session/SessionProvider";
import { isSameView, PARTNER_REQUEST_VIEW } from "../../state/session/views";
import { RADII, SIZES } from "../../theme/designTokens";
import { EmailField } from "../shared/codes/EmailField";
import { LegalLinks } from "../shared/LegalLinks";
import { WelcomeIllustration } from "./WelcomeIllustration";

const MIN_ILLUSTRATION_HEIGHT = 120;
const MEMBER_INTRO = {
  title: "Your turn to be\nlooked after.",
  message:
    "Discounts, tastings and good company for everyone who works in Copenhagen's restaurants, bars and hotels.",
  venueKind: "bar",
  switchQuestion: "Run a venue?",
  switchLabel: "Become a partner"
};
const PARTNER_INTRO = {
  title: "Fill your tables\nwith the trade.",
  message:
    "Welcome the city's chefs, bartenders and waiters when it suits you. Sign in and tell us about your venue.",
  venueKind: "restaurant",
  switchQuestion: "Work in hospitality?",
  switchLabel: "Become a member"
};

export function WelcomeScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isNarrow = useIsNarrowLayout();
  const selectView = useSession((session) => session.selectView);
  const isPartner = useSession((session) =>
    isSameView(PARTNER_REQUEST_VIEW, session.preferredView)
  );
  const intro = isPartner ? PARTNER_INTRO : MEMBER_INTRO;
  const { requestCode } = useSignIn();
  const form = useSchemaForm({
    schema: codeRequestSchema,
    defaultValues: { email: "" },
    async onSubmit({ email }) {
      await requestCode(email);
      navigation.navigate("SignInCode");
    }
  });

  // In a narrow layout a failure replaces the message, so that the button stays in view.
  const message = isNarrow && form.failure ? null : intro.message;

  // With the keyboard open only the form stays, so that its button is in view on a small phone.
  return (
    <ScreenLayout
      isFullBleed
      statusBarStyle="light"
      toastPosition="top"
      scrollViewProps={{ bounces: false }}
    >
      <WelcomeIllustration
        venueKind={intro.venueKind}
        minHeight={insets.top + (isKeyboardVisible ? RADII.card : MIN_ILLUSTRATION_HEIGHT)}
      />
      <YStack backgroundColor="memberCard">
        <YStack
          gap={12}
          paddingHorizontal="gutter"
          paddingTop={20}
          paddingBottom={isKeyboardVisible ? 12 : 0}
          borderTopLeftRadius="card"
          borderTopRightRadius="card"
          backgroundColor="background"
        >
          <Wordmark size={26} />
          {!isKeyboardVisible && <Intro title={intro.title} message={message} />}
          <EmailField form={form} label="Your e-mail" placeholder="Your e-mail" isLabelHidden />
          <SubmitButton form={form} label="Send me a code" hasRetry={false} />
          {!isKeyboardVisible && (
            <YStack marginTop={-6}>
              <AudienceSwitch
                {...intro}
                onPress={() => selectView(isPartner ? null : PARTNER_REQUEST_VIEW)}
              />
              <LegalLinks />
            </YStack>
          )}
        </YStack>
      </YStack>
    </ScreenLayout>
  );
}

function Intro({ title, message }) {
  return (
    <YStack gap={8}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {message && <AppText color="foregroundMuted">{message}</AppText>}
    </YStack>
  );
}

function AudienceSwitch({ switchQuestion, switchLabel, onPress }) {
  return (
    <PressableArea
      aria-label={switchLabel}
      style={{ minHeight: SIZES.touchTarget, justifyContent: "center" }}
      onPress={onPress}
    >
      <XStack flexWrap="wrap" justifyContent="center" columnGap={4}>
        <AppText>{switchQuestion}</AppText>
        <AppText variant="bodyStrong" style={{ textDecorationLine: "underline" }}>
          {switchLabel}
        </AppText>
      </XStack>
    </PressableArea>
  );
}
