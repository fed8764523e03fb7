import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Partial<TextFieldProps> {
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      compact
      hideLabel
      role="searchbox"
      icon="magnifying-glass"
      label={t('actions.search')}
      placeholder={t('actions.search')}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            color="inkMuted"
            icon="xmark"
            label={t('actions.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
