import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { StatusView } from '../../components/StatusView';
import { useServices } from '../../services/ServicesContext';

/** Reports a render error, and offers to mount its children again from Home. */
export function ErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  return (
    <RenderErrorCatcher onError={(error) => crashReporter.reportError(error)}>
      {children}
    </RenderErrorCatcher>
  );
}

interface RenderErrorCatcherProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

class RenderErrorCatcher extends Component<RenderErrorCatcherProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScreenBody>
          <StatusView
            icon={TriangleAlert}
            tone="warning"
            title="页面出了点问题"
            message="学习记录都已保存，回到首页就能继续"
          />
        </ScreenBody>
        <ScreenFooter>
          <Button label="回到首页" onPress={() => this.setState({ hasError: false })} flex={1} />
        </ScreenFooter>
      </Screen>
    );
  }
}
