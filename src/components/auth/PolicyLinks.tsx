import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

export function PolicyLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <Column>
      <Text variant="small" color="textMuted" isCentered>
        By creating an account, you agree to follow our community guidelines.
      </Text>
      <Row isWrapping gap="xs" style={styles.links}>
        <Button
          label="Guidelines"
          variant="link"
          onPress={() => navigation.navigate('Guidelines')}
        />
        <Button label="Privacy" variant="link" onPress={() => navigation.navigate('Privacy')} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
