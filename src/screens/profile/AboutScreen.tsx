import type { ReactElement } from 'react';
import { useOperatorQuery } from '../../api/operator';
import { Illustration } from '../../components/common/Illustration';
import { ListRow } from '../../components/common/ListRow';
import { RetryBanner } from '../../components/common/RetryBanner';
import { ScrollScreen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Skeleton, SkeletonBlock } from '../../components/common/Skeleton';
import { SettingsGroup } from '../../components/profile/SettingsGroup';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';

const CREDITS = [
  {
    label: 'Maps and Buggy check',
    description: '© OpenStreetMap contributors, under the Open Database Licence.',
  },
  { label: 'Towns and villages', description: 'GeoNames, under CC BY 4.0.' },
  {
    label: 'Postcodes',
    description:
      'Contains OS data, Royal Mail data and National Statistics data. © Crown copyright and database right; © Royal Mail copyright and database right.',
  },
  {
    label: 'Type and icons',
    description:
      'Comfortaa and Noto Sans, under the SIL Open Font Licence. Material Design Icons, under Apache 2.0.',
  },
];

function ContactRow(): ReactElement {
  const { links } = useServices();
  const showToast = useToast();
  const { data, error, refetch } = useOperatorQuery();
  if (data) {
    const writeEmail = () =>
      links
        .openUrl(`mailto:${data.contactEmail}`)
        .catch(() => showToast('There’s no email app on this phone.'));
    return (
      <SettingsGroup>
        <ListRow
          icon="email-outline"
          label="Email us"
          description={data.contactEmail}
          onPress={writeEmail}
        />
      </SettingsGroup>
    );
  }
  if (error) {
    return <RetryBanner error={error} onRetry={refetch} />;
  }
  return (
    <Skeleton>
      <SkeletonBlock height={68} />
    </Skeleton>
  );
}

export function AboutScreen(): ReactElement {
  return (
    <ScrollScreen title="About Pramble">
      <Illustration icon="baby-carriage" />
      <Section title="Get in touch">
        <ContactRow />
      </Section>
      <SettingsGroup title="With thanks to">
        {CREDITS.map(credit => (
          <ListRow key={credit.label} {...credit} />
        ))}
      </SettingsGroup>
    </ScrollScreen>
  );
}
