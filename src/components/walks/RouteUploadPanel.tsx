import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { QueuedUpload } from '../../offline/userUploadQueue';
import { Panel } from '../common/Panel';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { UploadBadge } from '../uploads/UploadBadge';
import { UploadNotice } from '../uploads/UploadNotice';

/** The state of a walk's route until the server has published it. */
export function RouteUploadPanel({ upload }: { upload: QueuedUpload<'route'> }): ReactElement {
  const navigation = useNavigation();
  const walkId = upload.payload.sourceWalkId;
  return (
    <Panel>
      <Row isWrapping>
        <Text variant="bodyStrong">Your route</Text>
        <UploadBadge upload={upload} />
      </Row>
      <UploadNotice
        upload={upload}
        onEdit={() => navigation.navigate('PublishRoute', { walkId })}
      />
    </Panel>
  );
}
