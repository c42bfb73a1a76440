import { Button } from '@mantine/core';
import { Link } from 'react-router';

export function AccountButton() {
  return (
    <Button component={Link} to="/account" variant="default">
      Account
    </Button>
  );
}
