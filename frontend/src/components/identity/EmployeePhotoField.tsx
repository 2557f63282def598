import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { EmployeeAvatarProps } from './EmployeeAvatar';
import { useEmployeePhoto } from '../../hooks/identity/useEmployeePhoto';
import { usePhotoActions } from '../../hooks/identity/usePhotoActions';
import { radius, useColors } from '../../theme';
import { Avatar, Icon, ListRow, RowGroup, Sheet, Touchable } from '../ui';

/** An avatar that opens the photo choices when tapped. A change is saved at once. */
export function EmployeePhotoField({ employeeId, name, size = 64 }: EmployeeAvatarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { hasPhoto, photoUri } = useEmployeePhoto(employeeId);
  const { takePhoto, choosePhoto, removePhoto, isSaving } = usePhotoActions(employeeId);
  const [isOpen, setIsOpen] = useState(false);
  const label = t(hasPhoto ? 'identity.photo.change' : 'identity.photo.add');

  function runAction(action: () => Promise<void>): void {
    setIsOpen(false);
    void action();
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={isSaving}
        disabled={isSaving}
        onPress={() => setIsOpen(true)}
        style={{ width: size }}
      >
        <Avatar name={name} size={size} photoUri={photoUri} />
        <View
          style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.surface }]}
        >
          {isSaving ? (
            <ActivityIndicator size={12} color={colors.onPrimary} />
          ) : (
            <Icon name="camera" size={14} color="onPrimary" />
          )}
        </View>
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <RowGroup>
            <ListRow
              icon="camera-outline"
              title={t('identity.photo.take')}
              onPress={() => runAction(takePhoto)}
            />
            <ListRow
              icon="images-outline"
              title={t('identity.photo.choose')}
              onPress={() => runAction(choosePhoto)}
            />
            {hasPhoto && (
              <ListRow
                icon="trash-outline"
                title={t('identity.photo.removal.confirmLabel')}
                titleColor="error"
                hasChevron={false}
                onPress={() => runAction(removePhoto)}
              />
            )}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
