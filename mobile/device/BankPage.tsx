import { WebView } from 'react-native-webview'

export interface BankPageProps {
  url: string
  title: string
}

/** The bank's 3-D Secure page. The app trusts nothing from it, and asks the server for the outcome. */
const BankPage = ({ url, title }: BankPageProps) => (
  <WebView
    source={{ uri: url }}
    accessibilityLabel={title}
    cacheEnabled={false}
    saveFormDataDisabled
    startInLoadingState
  />
)

export default BankPage
