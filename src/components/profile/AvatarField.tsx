import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { LocalPhoto } from '../../offline/uploadTypes';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { FieldMessage } from '../common/forms/FieldMessage';
import { useMenu, type MenuItem } from '../common/overlays/useMenu';
import { Column } from '../common/Stack';
import { usePhotoImport, type PhotoSource } from '../uploads/usePhotoImport';

export type AvatarChoice = LocalPhoto | 'unchanged' | 'removed';

interface AvatarFieldProps {
  displayName: string;
  savedUrl: string | null;
  value: AvatarChoice;
  onChange(value: AvatarChoice): void;
}

export function AvatarField(props: AvatarFieldProps): ReactElement {
  const { displayName, savedUrl, value, onChange } = props;
  const { files } = useServices();
  const showMenu = useMenu();
  const { importPhotos, isImporting, failure } = usePhotoImport();
  const avatarUrl =
    typeof value === 'object'
      ? files.getUri(value.path)
      : { unchanged: savedUrl, removed: null }[value];

  async function pickPhoto(source: PhotoSource) {
    const [photo] = await importPhotos(source, 1);
    if (photo) {
      onChange(photo);
    }
  }

  const menuItems: MenuItem[] = [
    { label: 'Choose from library', icon: 'image-outline', onPress: () => pickPhoto('library') },
    { label: 'Take a photo', icon: 'camera-outline', onPress: () => pickPhoto('camera') },
  ];
  if (avatarUrl) {
    menuItems.push({
      label: 'Remove photo',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => onChange('removed'),
    });
  }

  return (
    <Column gap="xs" style={styles.field}>
      <Avatar displayName={displayName} avatarUrl={avatarUrl} size={104} />
      <Button
        label={avatarUrl ? 'Change photo' : 'Add a photo'}
        variant="link"
        isBusy={isImporting}
        onPress={() => showMenu(menuItems)}
      />
      <FieldMessage error={failure?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({ field: { alignItems: 'center' } });
