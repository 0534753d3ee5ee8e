import { Component } from 'react';

import { reportError } from '../utils/errorReporting';

/** Renders `renderFallback(retry)` in place of children that threw, and calls `onError`. */
export default class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    componentDidCatch(error) {
        reportError(error);
        this.props.onError?.(error);
    }

    clearError = () => this.setState({ hasError: false });

    render() {
        return this.state.hasError ? this.props.renderFallback?.(this.clearError) : this.props.children;
    }
}
