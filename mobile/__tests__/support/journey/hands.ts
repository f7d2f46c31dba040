import { fireEvent, screen } from '@testing-library/react-native'
import { setTimeout as pause } from 'node:timers/promises'
import { StyleSheet, View } from 'react-native'

const PATIENCE_S = 90

/** Tries until `attempt` passes. The testing library's own wait would run the app's timers fast. */
export const until = async (attempt) => {
  const deadline = process.uptime() + PATIENCE_S
  for (;;) {
    await pause(50)
    try {
      return await attempt()
    } catch (error) {
      if (process.uptime() > deadline) {
        const shown = screen
          .queryAllByText(/./)
          .flatMap(({ children }) => children.filter((child) => typeof child === 'string'))
        throw new Error(`${error.message.slice(0, 500)}\n\nOn screen: ${shown.join(' | ')}`)
      }
    }
  }
}

const last = (found, name) => found.at(-1) ?? Promise.reject(new Error(`Not found: ${name}`))

export const see = (words) => until(() => last(screen.queryAllByText(words), words))

export const control = (name, { role = 'button', disabled = false } = {}) =>
  until(() => last(screen.queryAllByRole(role, { name, disabled }), name))

export const press = async (...names) => {
  for (const name of names) {
    fireEvent.press(await control(name))
  }
}

export const fill = async (fields) => {
  for (const [label, value] of Object.entries(fields)) {
    const inputs = () => screen.queryAllByLabelText(label).filter(({ type }) => type === 'TextInput')
    fireEvent.changeText(await until(() => last(inputs(), label)), value)
  }
}

/** There is no layout engine here, so every view is as large as a screen, and each row of a list is 100 high. */
export const giveViewsASize = () => {
  const heightOf = ({ style }) => (StyleSheet.flatten(style)?.position === 'absolute' ? 100 : 700)
  Object.assign(View.prototype, {
    componentDidMount() {
      this.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: heightOf(this.props) } } })
    },
    measureLayout(_parent, report) {
      report(0, 0, 390, heightOf(this.props))
    },
  })
}
