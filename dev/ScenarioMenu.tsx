import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/design/AppText';
import { Gutter } from '@/components/ui/common/Gutter';
import { MenuRow } from '@/components/ui/common/MenuRow';
import { FONT_FILES } from '@/constants/font-files';
import { PALETTES } from '@/constants/palette';
import { SPACE } from '@/constants/spacing';
import { SCENARIOS, type Scenario } from './scenarios';

export function ScenarioMenu({ onChoose }: { onChoose(scenario: Scenario): void }): ReactNode {
  // The demo has no public/index.html to declare them in a browser.
  const [hasFonts] = useFonts(FONT_FILES);
  if (!hasFonts) return null;
  return (
    <ScrollView style={styles.page}>
      <Gutter style={styles.menu}>
        <AppText variant="pageTitle" heading={1}>
          Legua scenarios
        </AppText>
        {SCENARIOS.map((scenario) => (
          <MenuRow
            key={scenario.name}
            title={scenario.name}
            text={scenario.hint}
            onPress={() => onChoose(scenario)}
          />
        ))}
      </Gutter>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: PALETTES.light.page },
  menu: { gap: SPACE.md, paddingVertical: 2 * SPACE.xxl },
});
