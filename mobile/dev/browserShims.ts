/** What react-native-web lacks or draws differently from a phone. */
import { TextInput } from "react-native";

// BottomSheetTextInput calls this when it loses focus.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const style = document.createElement("style");
style.textContent = `
  input, textarea { outline: none; min-width: 0; }
  textarea { field-sizing: content; }
  * { scrollbar-width: none; -webkit-font-smoothing: antialiased; }
  /* The element by which react-native-safe-area-context measures the status and home bars. */
  body > div[style*="safe-area-inset-top"] { padding: 47px 0 24px !important; }
  /* A covered screen keeps its layout. Without one, a FlashList's rows measure 0 and all mount. */
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
  #root { position: relative; max-width: 430px; margin: 0 auto; overflow: hidden; }
`;
document.head.append(style);
