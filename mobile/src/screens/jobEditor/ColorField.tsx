import { StyleSheet, View } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { jobColors, radius, space } from '@shiftworth/theme';
import { useJobField } from '../../components/jobForm/useJobField';
import { Field, Icon, Row, Touchable } from '../../ui';

const COLOR_NAMES = Object.keys(jobColors) as (keyof typeof jobColors)[];

export function ColorField() {
  const { t } = useTranslation();
  const { value, onChange } = useJobField('color');
  return (
    <Field label={t('jobs.color')}>
      <Row wrap spread gap="xxs" role="radiogroup" aria-label={t('jobs.color')}>
        {COLOR_NAMES.map(name => {
          const color = jobColors[name];
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`jobs.colors.${name}`)}
              aria-checked={color === value}
              onPress={() => onChange(color)}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === value && <Icon glyph={Check} color="surface" />}
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 36,
    height: 36,
    margin: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
