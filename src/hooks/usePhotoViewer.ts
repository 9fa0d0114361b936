import { useNavigation } from '@react-navigation/native';

export function usePhotoViewer(): (photoUrls: string[], initialIndex: number) => void {
  const navigation = useNavigation();
  return (photoUrls, initialIndex) =>
    navigation.navigate('PhotoViewer', { photoUrls, initialIndex });
}
