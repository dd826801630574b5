import type { ReactElement } from 'react';
import type { Paging } from '../hooks/usePagedCollection';
import { Button, type ButtonProps } from './Button';

interface NextPageButtonProps extends Pick<ButtonProps, 'size'> {
  paging: Paging;
}

/** Renders nothing after the last page. */
export function NextPageButton({ paging, size }: NextPageButtonProps): ReactElement | null {
  if (!paging.hasNextPage) return null;

  return (
    <Button
      label="Show older"
      size={size}
      variant="plain"
      requiresConnection
      isPending={paging.isLoadingNextPage}
      onPress={paging.loadNextPage}
    />
  );
}
