import { Component } from 'react'

/** Renders `renderFallback(error, reset)` in place of children that threw while rendering. */
export default class ErrorBoundary extends Component {
  state = { error: null }

  static getDerivedStateFromError(error) {
    return { error }
  }

  componentDidCatch(error) {
    this.props.onError(error)
  }

  render() {
    const { error } = this.state
    return error ? this.props.renderFallback(error, () => this.setState({ error: null })) : this.props.children
  }
}
