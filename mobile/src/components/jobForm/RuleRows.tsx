import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { jobFormSchema, type JobForm } from '@shiftworth/records';
import { useFormat } from '../../providers/FormatProvider';
import { ListCard, ListRow } from '../../ui';
import {
  RULE_GROUPS,
  type JobFormRoutes,
  type RuleGroupName,
} from './ruleGroups';

export function RuleRows({ groups }: { groups: RuleGroupName[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation<NavigationProp<JobFormRoutes>>();
  const form = useWatch({ compute: (values: JobForm) => values });
  const badFields =
    jobFormSchema.safeParse(form).error?.issues.map(({ path }) => path[0]) ??
    [];

  return (
    <ListCard>
      {groups.map(group => {
        const { titleKey, glyph, fields, summarise, appliesTo } =
          RULE_GROUPS[group];
        const isBad = fields.some(field => badFields.includes(field));
        // A mistake blocks saving, so its row shows even where the rule no longer applies.
        const shows = isBad || (appliesTo?.(form) ?? true);
        return (
          shows && (
            <ListRow
              key={group}
              glyph={glyph}
              title={t(titleKey)}
              detail={isBad ? t('job.needsFixing') : summarise(form, t, format)}
              danger={isBad}
              onPress={() => navigation.navigate('JobRules', { group })}
            />
          )
        );
      })}
    </ListCard>
  );
}
