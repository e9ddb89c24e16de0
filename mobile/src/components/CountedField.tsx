import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/useFormat';
import { useTranslation } from '../i18n/useTranslation';
import { TARGET } from '../theme/tokens';
import { Button } from './Button';
import { Field } from './Field';
import { Text } from './Text';

interface Props extends ComponentProps<typeof Field> {
  value: string;
  onChangeText: (text: string) => void;
  limit: number;
}

export function isSendable(text: string, limit: number): boolean {
  return text.trim() !== '' && text.length <= limit;
}

/** A tall field with a counter. It sets no `maxLength`, which would cut a paste short without a word. */
export function CountedField({ limit, ...field }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { length } = field.value;
  const error = length > limit ? t('tools.tooLong', { limit: format.number(limit) }) : undefined;
  return (
    <View>
      {/* It grows instead of scrolling, so that iOS scrolls the page to keep the caret above the keyboard. */}
      <Field multiline scrollEnabled={false} error={error} {...field} />
      <View style={styles.foot}>
        <Text variant="small" color={error ? 'danger' : 'secondary'} language="en">
          {`${format.number(length)} / ${format.number(limit)}`}
        </Text>
        {length > 0 && (
          <Button kind="plain" label={t('tools.clear')} onPress={() => field.onChangeText('')} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
