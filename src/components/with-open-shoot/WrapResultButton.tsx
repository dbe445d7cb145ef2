import { useAppNavigation } from '../../hooks/useAppNavigation';
import { openShootScreen } from '../../navigation/openShootScreen';
import { Button } from '../button/Button';

export const WrapResultButton = ({ shootId }: { shootId: string }) => {
  const navigation = useAppNavigation();
  return (
    <Button
      label="See the result"
      variant="primary"
      onPress={() => openShootScreen(navigation, 'WrapResult', shootId)}
    />
  );
};
