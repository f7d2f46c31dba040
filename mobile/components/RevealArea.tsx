import { createContext, use, useEffect, useMemo, useRef, type ReactNode, type RefObject } from 'react'
import { StyleSheet, View, type ScrollView } from 'react-native'
import { keyboardHeight } from '@/device/keyboard'
import { scrollDistance, type Span } from '@/utils/scrollDistance'

interface Revealer {
  reveal: (view: View) => void
  /** Names the field that is being typed in, until the answered function is called. */
  keepInView: (view: View) => () => void
}

interface RevealAreaProps {
  scroll: RefObject<ScrollView | null>
  /** For a scroll view that keeps its height when the keyboard opens over it. */
  underKeyboard?: boolean
  children: ReactNode
}

const MARGIN = 10

export const RevealContext = createContext<Revealer | null>(null)

const spanOf = (view: Pick<View, 'measureInWindow'>) =>
  new Promise<Span>((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  )

const hasHeight = ({ top, bottom }: Span) => bottom > top

/** Goes around a scroll view's content, and scrolls to what `useReveal` announces inside it. */
const RevealArea = ({ scroll, underKeyboard, children }: RevealAreaProps) => {
  const origin = useRef<View>(null)
  const typingIn = useRef<View>(null)
  const waiting = useRef<Set<View>>(null)

  // Children's effects run first, so what is there from the start scrolls nothing.
  useEffect(() => {
    waiting.current = new Set()
  }, [])

  const revealer = useMemo((): Revealer => {
    const scrollToWaiting = async () => {
      const views = [...(waiting.current ?? [])]
      waiting.current?.clear()
      const frame = scroll.current?.getNativeScrollRef()
      if (!frame || !origin.current) {
        return
      }
      const [viewport, content, field, spans] = await Promise.all([
        spanOf(frame),
        spanOf(origin.current),
        Promise.all(typingIn.current ? [spanOf(typingIn.current)] : []),
        Promise.all(views.map(spanOf)),
      ])
      const covered = underKeyboard ? keyboardHeight() : 0
      const distance = scrollDistance(
        { top: viewport.top + MARGIN, bottom: viewport.bottom - covered - MARGIN },
        [...field, ...spans.sort((a, b) => a.top - b.top)].filter(hasHeight),
      )
      if (distance !== 0) {
        scroll.current?.scrollTo({ y: viewport.top - content.top + distance, animated: false })
      }
    }

    return {
      reveal: (view) => {
        // By the next frame the footer has its new height, and whatever appeared together is known.
        if (waiting.current?.size === 0) {
          requestAnimationFrame(() => void scrollToWaiting())
        }
        waiting.current?.add(view)
      },
      keepInView: (view) => {
        typingIn.current = view
        return () => {
          typingIn.current = typingIn.current === view ? null : typingIn.current
        }
      },
    }
  }, [scroll, underKeyboard])

  return (
    <RevealContext value={revealer}>
      <View ref={origin} collapsable={false} style={styles.origin} />
      {children}
    </RevealContext>
  )
}

/** A ref for a view that is scrolled into sight whenever `news` takes a new truthy value. */
export const useReveal = (news: unknown, focused = false) => {
  const revealer = use(RevealContext)
  const view = useRef<View>(null)

  useEffect(() => (focused && view.current ? revealer?.keepInView(view.current) : undefined), [focused, revealer])

  useEffect(() => {
    if (news && view.current) {
      revealer?.reveal(view.current)
    }
  }, [news, revealer])

  // A form that is sent again with the same mistake only moves the focus to it.
  const focusedWithNews = focused && Boolean(news)
  useEffect(() => {
    if (focusedWithNews && view.current) {
      revealer?.reveal(view.current)
    }
  }, [focusedWithNews, revealer])

  return view
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 0 },
})

export default RevealArea
