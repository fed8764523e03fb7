import { MIN_PASSWORD_LENGTH } from '@spruceline/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import { TextField, type TextFieldProps } from '../ui/TextField';

interface Props extends TextFieldProps {
  /** Shows the length rule, and lets a password manager suggest a value. */
  isNew?: boolean;
}

export function PasswordField({ isNew, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      hint={
        isNew ? t('passwordHint', { limit: MIN_PASSWORD_LENGTH }) : undefined
      }
      trailing={
        <IconButton
          variant="plain"
          color="inkMuted"
          icon={isVisible ? 'eye-slash' : 'eye'}
          label={t(isVisible ? 'hideCharacters' : 'showCharacters')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
