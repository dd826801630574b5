import type { ReactElement } from 'react';
import type { Paging } from '../hooks/usePagedCollection';
import { Button, type ButtonProps } from './Button';

interface NextPageButtonProps extends Pick<ButtonProps, 'label' | 'size'> {
  paging: Paging;
}

/** Renders nothing after the last page. */
export function NextPageButton({
  paging,
  ...buttonProps
}: NextPageButtonProps): ReactElement | null {
  if (!paging.hasNextPage) return null;

  return (
    <Button
      {...buttonProps}
      variant="plain"
      requiresConnection
      isPending={paging.isLoadingNextPage}
      onPress={paging.loadNextPage}
    />
  );
}
