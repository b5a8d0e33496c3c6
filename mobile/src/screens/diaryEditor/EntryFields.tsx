import { StyleSheet, TextInput } from 'react-native';
import { useTranslation } from 'react-i18next';
import { LIMITS, type DiaryEntry } from '@shiftworth/records';
import { textStyles } from '@shiftworth/theme';
import type { EntryEditor } from '../../store/diary/entryEditor';
import { Card, DateTimeField, Field, useColors } from '../../ui';

const COUNT_FROM_LENGTH = LIMITS.entryLength * 0.9;

interface Props {
  entry: DiaryEntry;
  onChange: EntryEditor['revise'];
}

export function EntryFields({ entry, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { length } = entry.text;
  const hint =
    length >= COUNT_FROM_LENGTH
      ? t('diary.editor.length', { ...LIMITS, length })
      : undefined;
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('diary.editor.date')}
        value={entry.date}
        onChange={date => onChange({ date })}
      />
      <Field label={t('diary.editor.text')} hint={hint}>
        <Card>
          <TextInput
            multiline
            scrollEnabled={false}
            aria-label={t('diary.editor.text')}
            accessibilityHint={hint}
            maxFontSizeMultiplier={2}
            maxLength={LIMITS.entryLength}
            placeholder={t('diary.editor.placeholder')}
            placeholderTextColor={colors.muted}
            value={entry.text}
            onChangeText={text => onChange({ text })}
            style={[styles.page, { color: colors.text }]}
          />
        </Card>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  page: {
    ...textStyles.body,
    minHeight: 150,
    padding: 0,
    textAlignVertical: 'top',
  },
});
