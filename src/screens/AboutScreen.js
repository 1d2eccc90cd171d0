import { StyleSheet, View } from 'react-native';
import appConfig from '../../app.json';
import { AppText } from '../components/AppText';
import { BrandMark } from '../components/BrandMark';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { StackHeader } from '../components/layout/StackHeader';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { TextCard } from '../components/TextCard';
import { GLOSSARY } from '../constants/glossary';
import { useOverlay } from '../hooks/useOverlay';
import { SPACING } from '../theme/layout';
import { useTheme } from '../theme/ThemeContext';

const DISCLAIMER = [
  'Fitness, recovery, VO₂max and suggested workouts are estimates. They are not medical advice, and Formline doesn’t diagnose or treat any condition.',
  'Listen to your body first, and talk to a doctor if you feel unwell or before you start hard training.',
];

const CREDITS = [
  'TSS, NP and IF (Training Stress Score, Normalized Power and Intensity Factor) are trademarks of TrainingPeaks, LLC. Formline is not affiliated with or endorsed by TrainingPeaks.',
  'The Barlow typeface is by the Barlow Project Authors, under the SIL Open Font License 1.1. Icons are from Ionicons and Material Design Icons.',
];

export function AboutScreen() {
  const { colors } = useTheme();
  const { explainMetric } = useOverlay();
  return (
    <Screen>
      <StackHeader title="About" />
      <ScrollContent>
        <View accessible style={styles.brand}>
          <BrandMark size={64} color={colors.tint} />
          <AppText variant="title">Formline</AppText>
          <AppText color="onSurfaceTertiary">{`Version ${appConfig.expo.version}`}</AppText>
        </View>
        <TextCard icon="medkit-outline" title="Not medical advice" paragraphs={DISCLAIMER} />
        <ListGroup title="Glossary">
          {Object.entries(GLOSSARY).map(([glossaryKey, { title }]) => (
            <ListRow key={glossaryKey} label={title} onPress={() => explainMetric(glossaryKey)} />
          ))}
        </ListGroup>
        <TextCard icon="ribbon-outline" title="Credits" paragraphs={CREDITS} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 2, paddingVertical: SPACING.md },
});
