import { StatusBar } from 'expo-status-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../components/button/Button';
import { EmptyView } from '../components/empty-view/EmptyView';
import { THEMES } from '../theme/theme';

/** Shows a recovery screen after a render error. Restarting mounts `children` again, from what is on disk. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View className="flex-1 bg-background" style={THEMES.dark.variables}>
        <StatusBar style="light" />
        <SafeAreaView style={{ flex: 1 }}>
          <EmptyView
            artwork={TriangleAlert}
            title="Something broke"
            message="Everything you saved is still on this phone. If this keeps happening, update Kitcall."
          >
            <Button label="Restart" variant="primary" onPress={() => this.setState({ hasFailed: false })} />
          </EmptyView>
        </SafeAreaView>
      </View>
    );
  }
}
