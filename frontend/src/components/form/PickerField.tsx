import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLineLimit } from '../../hooks/useLineLimit';
import { useColors } from '../../theme';
import { formatLabelValue } from '../../utils/text';
import { AppText, Icon, Stack, Touchable } from '../ui';
import { FieldFrame, getFieldBoxStyle } from './FieldFrame';

interface PickerFieldProps {
  label: string;
  valueText: string | undefined;
  errorMessage?: string;
  renderPicker(closePicker: () => void): ReactNode;
}

/** A field whose value is picked in a sheet. */
export function PickerField({ label, valueText, errorMessage, renderPicker }: PickerFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const lineLimit = useLineLimit(1);
  const [isOpen, setIsOpen] = useState(false);
  const text = valueText ?? t('common.actions.choose');

  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <Touchable
        aria-label={formatLabelValue(label, text)}
        onPress={() => setIsOpen(true)}
        style={getFieldBoxStyle(colors, Boolean(errorMessage))}
      >
        <Stack isFlexible>
          <AppText
            variant="input"
            color={valueText ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={lineLimit}
          >
            {text}
          </AppText>
        </Stack>
        <Icon name="chevron-down" size={18} color="onSurfaceVariant" />
      </Touchable>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </FieldFrame>
  );
}
