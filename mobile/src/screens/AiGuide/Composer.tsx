import { MAX_QUESTION_CHARACTERS } from '@periyol/shared/rules/toolLimits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isSendable } from '../../components/CountedField';
import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { useStyles } from './styles';

interface Props {
  text: string;
  remaining: number;
  canAsk: boolean;
  /** The field is locked while an answer is awaited, since a failed question is put back into it. */
  isWaiting: boolean;
  onChange: (text: string) => void;
  onSend: () => void;
}

export function Composer({ text, remaining, canAsk, isWaiting, onChange, onSend }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isTooLong = text.length > MAX_QUESTION_CHARACTERS;
  const canSend = canAsk && isSendable(text, MAX_QUESTION_CHARACTERS);
  const allowance = remaining > 0 ? t('tools.ai.left', { count: remaining }) : t('tools.ai.noneLeft');
  return (
    <>
      <Tag icon="information-outline" label={t('tools.ai.warning')} />
      <View style={styles.box}>
        <Input
          aria-label={t('tools.ai.question')}
          aria-invalid={isTooLong}
          placeholder={t('tools.ai.question')}

          enterKeyHint="send"
          readOnly={isWaiting}
          value={text}
          onChangeText={onChange}
          onSubmitEditing={canSend ? onSend : undefined}
          style={styles.input}
        />
        <IconButton
          kind="primary"
          icon="arrow-up"
          label={t('tools.ai.send')}
          disabled={!canSend}
          onPress={onSend}
        />
      </View>
      <Text
        role="status"
        variant="small"
        color={isTooLong || remaining === 0 ? 'danger' : 'secondary'}
        align="center"
      >
        {isTooLong ? t('tools.tooLong', { limit: MAX_QUESTION_CHARACTERS }) : allowance}
      </Text>
    </>
  );
}
