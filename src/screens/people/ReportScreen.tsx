import Joi from 'joi';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { limits } from '../../api/generated/limits';
import { Banner } from '../../components/common/Banner';
import { SingleChoiceChips } from '../../components/common/ChipGroup';
import { FieldMessage } from '../../components/common/forms/FieldMessage';
import { FormTextField } from '../../components/common/forms/FormTextField';
import { SubmitButton } from '../../components/common/forms/SubmitButton';
import { useDiscardGuard } from '../../components/common/overlays/useDiscardGuard';
import { ScrollScreen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { useToast } from '../../context/ToastContext';
import { useApi } from '../../context/UserScopeContext';
import { getReportTitle } from '../../hooks/useSafety';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/parameters';
import { createTextSchema } from '../../utils/validation';

const CATEGORY_OPTIONS = [
  'Puts a child at risk',
  'Shares private details',
  'Bullying or hate',
  'Unsafe or misleading',
  'Spam or advertising',
  'Something else',
].map(label => ({ label, value: label }));

// The category and the details are sent together as the reason.
const DETAILS_MAX_LENGTH = limits.reportReason.maxLength - 100;

interface ReportValues {
  category: string;
  details: string;
}

const reportSchema = Joi.object<ReportValues>({
  category: Joi.string().required().messages({ 'string.empty': 'Choose a reason.' }),
  details: createTextSchema({ maxLength: DETAILS_MAX_LENGTH }),
});

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const target = route.params;
  const api = useApi();
  const showToast = useToast();
  const { control, submission, watch } = useValidatedForm({
    schema: reportSchema,
    defaultValues: { category: '', details: '' },
    onSubmit: sendReport,
  });
  const category = useController({ control, name: 'category' });
  const disableDiscardGuard = useDiscardGuard(watch('details').trim() !== '');

  async function sendReport(values: ReportValues) {
    const reason = values.details ? `${values.category}: ${values.details}` : values.category;
    await api.post('/reports', { body: { targetType: target.type, targetId: target.id, reason } });
    showToast('Thank you. Our moderators will take a look.');
    disableDiscardGuard();
    navigation.goBack();
  }

  return (
    <ScrollScreen
      kind="modal"
      title={getReportTitle(target)}
      footer={<SubmitButton label="Send report" submission={submission} />}
    >
      <Section title="What’s wrong?">
        <SingleChoiceChips
          label="Reason"
          options={CATEGORY_OPTIONS}
          value={category.field.value}
          onChange={category.field.onChange}
        />
        <FieldMessage error={category.fieldState.error?.message} />
      </Section>
      <FormTextField
        control={control}
        name="details"
        label="Details (optional)"
        hint="Only our moderators see your report."
        characterLimit={DETAILS_MAX_LENGTH}
        multiline
      />
      <Banner icon="phone-alert-outline" message="If someone is in danger right now, call 999." />
    </ScrollScreen>
  );
}
