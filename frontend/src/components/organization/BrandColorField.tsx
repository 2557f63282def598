import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ColorMixer } from './brand/ColorMixer';
import { FOYER_COLOR, MIN_TOUCH_SIZE, radius } from '../../theme';
import { type FieldBinding, FieldFrame } from '../form';
import { Grid, Icon, TextButton, Touchable } from '../ui';

const SWATCHES = [
  ['teal', FOYER_COLOR],
  ['green', '#2F7D32'],
  ['olive', '#6B7222'],
  ['gold', '#B07D12'],
  ['orange', '#C9571A'],
  ['red', '#C0302B'],
  ['berry', '#9C3D54'],
  ['pink', '#C93D86'],
  ['violet', '#6D45B8'],
  ['blue', '#2450B5'],
  ['sky', '#1479AD'],
  ['graphite', '#39414D'],
] as const;

export function BrandColorField<Values extends FieldValues>({
  control,
  name,
}: FieldBinding<Values, string>) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [isMixing, setIsMixing] = useState(() =>
    SWATCHES.every(([, color]) => color !== field.value),
  );
  return (
    <>
      <FieldFrame label={t('organization.setup.color')}>
        <Grid columnCount={6}>
          {SWATCHES.map(([colorName, color]) => (
            <Touchable
              key={color}
              role="radio"
              aria-label={t(`organization.colors.${colorName}`)}
              aria-checked={color === field.value}
              onPress={() => field.onChange(color)}
              style={[styles.swatch, { backgroundColor: color }]}
            >
              {color === field.value && <Icon name="checkmark" color="onHero" />}
            </Touchable>
          ))}
        </Grid>
      </FieldFrame>
      {isMixing ? (
        <ColorMixer color={field.value} onChange={field.onChange} />
      ) : (
        <TextButton
          icon="color-palette-outline"
          label={t('business.brand.otherColor')}
          onPress={() => setIsMixing(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
