import { BANK_VIEW_HEADER } from '@rental/contract'
import { Linking } from 'react-native'
import { WebView } from 'react-native-webview'

export interface BankPageProps {
  url: string
  title: string
  /** `page`: it did not load. `app`: it linked to an app that this phone lacks. */
  onProblem: (problem: 'page' | 'app') => void
}

// Banks build their frames from `about:srcdoc`, `data:` and `blob:`, which the default whitelist cancels.
const IN_PAGE = /^(https?|about|data|blob):/i
const NEVER_OPENED = /^(about|data|blob|file|content|javascript|intent):/i

/** Android's `intent://path#Intent;scheme=bank;end` stands for `bank://path`, which is all that Linking can open. */
const withoutIntent = (url: string) => url.replace(/^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+);.*$/i, '$2:$1')

/** The bank's 3-D Secure page. The app trusts nothing from it, and asks the server for the outcome. */
const BankPage = ({ url, title, onProblem }: BankPageProps) => {
  // The library would ask `canOpenURL` first, which denies every app that we have not declared.
  const openOutside = (link: string) => {
    const target = withoutIntent(link)
    if (!NEVER_OPENED.test(target)) {
      Linking.openURL(target).catch(() => onProblem('app'))
    }
    return false
  }

  return (
    <WebView
      source={{ uri: url, headers: { [BANK_VIEW_HEADER]: '1' } }}
      accessibilityLabel={title}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => IN_PAGE.test(request.url) || openOutside(request.url)}
      onOpenWindow={({ nativeEvent }) => openOutside(nativeEvent.targetUrl)}
      onError={() => onProblem('page')}
      // The system may end the page's process while the renter is in their bank's app.
      onContentProcessDidTerminate={() => onProblem('page')}
      onRenderProcessGone={() => onProblem('page')}
      thirdPartyCookiesEnabled
      cacheEnabled={false}
      saveFormDataDisabled
      startInLoadingState
    />
  )
}

export default BankPage
