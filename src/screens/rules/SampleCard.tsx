import { useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/Text';
import { formatPoints, formatValue } from '../../contest/points';
import { criterionColor } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import { type RuleSectionProps, useLiveDraft } from './useRuleForm';

const ROOMY_CRITERIA = 4;

export const criterionName = (label: string, index: number): string => label.trim() || `Criterion ${index + 1}`;

/** One judge's card and the perfect score, as the rules are typed. The bar shows how much each criterion counts. */
export function SampleCard({ form }: RuleSectionProps) {
  const { scheme } = useTheme();
  const { draft, sample } = useLiveDraft(form);
  const { fontScale } = useWindowDimensions();
  const isRoomy = draft.criteria.length * fontScale <= ROOMY_CRITERIA;
  return (
    <View testID="sample-card" className="gap-2 rounded-card border border-hairline bg-card px-4 py-3">
      <View className="min-h-[46px] flex-row gap-0.5">
        {draft.criteria.map(({ key, label }, index) => {
          const mark = sample?.marks[index];
          return (
            <View key={key} accessible className="flex-1 justify-center">
              <Text variant="caption" color="muted" numberOfLines={1}>
                {criterionName(label, index)}
              </Text>
              <Text variant={isRoomy ? 'headline' : 'label'} style={{ color: criterionColor(scheme, index) }}>
                {mark ? formatValue(mark.value) : '–'}
                {mark && isRoomy && <Text variant="caption" color="muted">{` /${formatValue(mark.highest)}`}</Text>}
              </Text>
            </View>
          );
        })}
      </View>
      <View aria-hidden className="h-1.5 flex-row gap-0.5 overflow-hidden rounded-full bg-raised">
        {sample?.marks.map(({ share }, index) => (
          <View key={index} style={{ flex: share, backgroundColor: criterionColor(scheme, index) }} />
        ))}
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="caption" color="muted">{`Sample: ${sample ? formatPoints(sample.total) : '–'}`}</Text>
        <Text variant="label">{`Perfect score: ${sample ? formatPoints(sample.perfect) : '–'}`}</Text>
      </View>
    </View>
  );
}
