import { NEW_PASSWORD_TEXTS, returnPathSchema } from '@feltnight/domain/accounts';
import { useApi, useRequest, useUser } from '@feltnight/state';
import { Button } from '@mantine/core';
import { useNavigate, useSearchParams } from 'react-router';
import { showSuccess } from '../../../components/index.js';
import { AuthFrame } from '../components/AuthFrame.jsx';
import { PasswordForm } from '../components/PasswordForm.jsx';

/** The step after a reset link. It has an address of its own, so that a reload keeps it. */
export function NewPasswordPage() {
  const navigate = useNavigate();
  const returnPath = useSearchParams()[0].get('next');
  const request = useRequest(useApi().setPassword);

  function leavePage() {
    const isUsable = returnPath && returnPathSchema.isValidSync(returnPath);
    navigate(isUsable ? returnPath : '/', { replace: true });
  }

  async function savePassword(fields) {
    if (!(await request.execute(fields)).isSuccess) return;
    showSuccess(NEW_PASSWORD_TEXTS.confirmation);
    leavePage();
  }

  return (
    <AuthFrame
      title={NEW_PASSWORD_TEXTS.title}
      message={NEW_PASSWORD_TEXTS.message}
      error={request.error}
    >
      <PasswordForm
        isNew
        email={useUser().email}
        request={request}
        submitLabel="Save password"
        onSubmit={savePassword}
      >
        <Button variant="subtle" onClick={leavePage}>
          Not now
        </Button>
      </PasswordForm>
    </AuthFrame>
  );
}
