import {
  describeSentMagicLink,
  MAGIC_LINK_REQUEST_TEXTS,
  sendMagicLinkSchema,
} from '@feltnight/domain/accounts';
import { useMagicLinkRequest } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Stack } from '@mantine/core';
import { useForm } from 'react-hook-form';
import { useLocation } from 'react-router';
import { Banner, ErrorBanner } from '../../../components/index.js';
import { EmailField } from '../components/AccountFields.jsx';
import { AuthFrame } from '../components/AuthFrame.jsx';

export function RequestLinkPage({ purpose, email, onBack }) {
  const { pathname, search } = useLocation();
  const request = useMagicLinkRequest();
  const { control, handleSubmit } = useForm({
    defaultValues: { email, purpose, returnPath: pathname + search },
    resolver: yupResolver(sendMagicLinkSchema),
  });
  return (
    <AuthFrame {...MAGIC_LINK_REQUEST_TEXTS[purpose]} error={request.error}>
      <Stack
        component="form"
        gap="sm"
        noValidate
        onSubmit={handleSubmit((fields) => request.execute(fields))}
      >
        <EmailField control={control} autoFocus />
        <ErrorBanner error={request.error} />
        {request.sentEmail && !request.error && (
          <Banner tone="success" style={{ overflowWrap: 'anywhere' }}>
            {describeSentMagicLink(request.sentEmail)}
          </Banner>
        )}
        <Button
          type="submit"
          mt={4}
          variant={request.sentEmail ? 'default' : 'filled'}
          loading={request.isPending}
        >
          {request.sentEmail ? 'Send again' : 'Send link'}
        </Button>
        <Button variant="subtle" onClick={onBack}>
          Back to sign-in
        </Button>
      </Stack>
    </AuthFrame>
  );
}
