import type { ComponentProps, ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../Button';
import { Placeholder } from '../Placeholder';

type NoKidsPlaceholderProps = Pick<
  ComponentProps<typeof Placeholder>,
  'icon' | 'title' | 'message'
>;

export function NoKidsPlaceholder(props: NoKidsPlaceholderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Placeholder {...props}>
      <Button
        label="Add kid"
        icon="person-add"
        requiresConnection
        onPress={() => navigation.navigate('AddKid')}
      />
    </Placeholder>
  );
}
