import auth from "./auth.json";
import balances from "./balances.json";
import common from "./common.json";
import history from "./history.json";
import home from "./home.json";
import lines from "./lines.json";
import more from "./more.json";
import payment from "./payment.json";
import providers from "./providers.json";
import shell from "./shell.json";
import wallet from "./wallet.json";

export const en = {
  auth,
  balances,
  common,
  history,
  home,
  lines,
  more,
  payment,
  providers,
  shell,
  wallet,
};
