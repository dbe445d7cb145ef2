import SearchX from 'lucide-react-native/icons/search-x';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../button/Button';
import { EmptyView } from '../empty-view/EmptyView';
import { Screen } from './Screen';

/** Replaces a screen whose record was deleted while it was open. */
export const DeletedScreen = ({ noun }: { noun: 'shoot' | 'kit' | 'item' }) => {
  const navigation = useAppNavigation();
  return (
    <Screen title={noun}>
      <EmptyView
        artwork={SearchX}
        title={`This ${noun} is gone`}
        message="It was deleted, here or on another device."
      >
        <Button label="OK" variant="primary" onPress={() => navigation.popToTop()} />
      </EmptyView>
    </Screen>
  );
};
