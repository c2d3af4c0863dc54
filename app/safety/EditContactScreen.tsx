import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorLayout } from '@/components/ui/EditorLayout';
import type { User } from '@/domain/account/user';
import { ContactFields } from '@/features/safety/ContactFields';
import { useContactEditor } from '@/hooks/safety/useContactEditor';
import { useUser } from '@/hooks/useSession';
import type { RootScreenProps } from '@/types/routes';

type EditContactProps = RootScreenProps<'EditContact'>;

function ContactEditor({ user, navigation, route }: EditContactProps & { user: User }): ReactElement {
  const { t } = useTranslation();
  const editor = useContactEditor(user, route.params.slot);
  const isNew = !editor.form.formState.defaultValues?.name;

  return (
    <EditorLayout
      {...editor}
      title={t(isNew ? 'safety.contacts.add' : 'safety.contacts.edit')}
      onBack={navigation.goBack}
    >
      <ContactFields />
    </EditorLayout>
  );
}

export function EditContactScreen(props: EditContactProps): ReactElement | null {
  const user = useUser();
  return user ? <ContactEditor {...props} user={user} /> : null;
}
