import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {wordsOf} from '../../lib/Helpers/textHelper';
import {Button} from '../Common/Button';
import {FormField} from '../Common/FormField';

const formSchema = z.object({
  text: z
    .string()
    .trim()
    .refine(text => wordsOf(text).length > 0, 'news/wordNeeded'),
});

interface MuteWordsFormProps {
  isFocused?: boolean;
  onMute(text: string): void;
}

export const MuteWordsForm = ({isFocused, onMute}: MuteWordsFormProps) => {
  const {t} = useTranslation('news');
  const {control, handleSubmit, reset} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {text: ''},
    reValidateMode: 'onSubmit',
  });
  const submit = handleSubmit(({text}) => {
    reset();
    onMute(text);
  });
  return (
    <>
      <FormField
        control={control}
        name="text"
        label={t('mutes.field')}
        hint={t('mutes.fieldHint')}
        autoFocus={isFocused}
        autoCapitalize="none"
        enterKeyHint="done"
        maxLength={60}
        onSubmitEditing={() => submit()}
      />
      <Button kind="secondary" label={t('mutes.add')} onPress={submit} />
    </>
  );
};
