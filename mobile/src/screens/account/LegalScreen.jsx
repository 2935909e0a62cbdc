import { getLegalPages } from "@fyraften/domain";
import { AppText } from "../../components/base/AppText";
import { ContentCard } from "../../components/base/ContentCard";
import { ContentSection } from "../../components/base/ContentSection";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { useServices } from "../../state/ServicesContext";
import { ContactRow } from "../shared/ContactRow";

export function LegalScreen({ navigation, route }) {
  const { title, sections } = getLegalPages(useServices().contactEmail)[route.params.page];

  return (
    <ScreenLayout title={title} onBack={navigation.goBack}>
      {sections.map(({ heading, paragraphs }) => (
        <ContentSection key={heading} title={heading} marginTop={4}>
          {paragraphs.map((text) => (
            <AppText key={text} color="foregroundMuted" selectable>
              {text}
            </AppText>
          ))}
        </ContentSection>
      ))}
      <ContentCard paddingVertical={4}>
        <ContactRow />
      </ContentCard>
    </ScreenLayout>
  );
}
