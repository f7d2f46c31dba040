import { act, render, screen } from '@testing-library/react-native'
import { Modal } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import Dialog from '@/components/Dialog'
import { OverdueWrites } from '@/components/UnknownOutcome'
import { InApp } from './support/InApp'

jest.useFakeTimers()

const UNDER_A_HEADER = { top: 0, bottom: 0, left: 0, right: 0 }

const open = (props, writes = []) =>
  render(
    <SafeAreaInsetsContext value={UNDER_A_HEADER}>
      <OverdueWrites value={{ writes }}>
        <Dialog title="Cancel?" {...props} />
      </OverdueWrites>
    </SafeAreaInsetsContext>,
    { wrapper: InApp },
  )

test.each([
  ['that waits for a choice', false, [], 1],
  ['whose request has just gone', true, [], 0],
  ['whose answer is overdue', true, [{ key: 'key', name: 'Cancel' }], 1],
])("Android's Back, in a dialog %s", (_name, busy, overdue, closes) => {
  const [onDismiss, onPress] = [jest.fn(), jest.fn()]
  open({ onDismiss, confirm: { label: 'Yes', busy, onPress } }, overdue)

  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose())

  expect([onDismiss.mock.calls.length, onPress.mock.calls.length]).toEqual([closes, 0])
})

test("a dialog keeps clear of the status bar and the home bar, which its screen's header and tabs do not", () => {
  open({})
  expect(screen.getByTestId('modal-wrapper')).toHaveStyle({ marginTop: 47, marginBottom: 34 })
})
