import auth from "./auth.json";
import balances from "./balances.json";
import calls from "./calls.json";
import cards from "./cards.json";
import cashback from "./cashback.json";
import chat from "./chat.json";
import common from "./common.json";
import contacts from "./contacts.json";
import fines from "./fines.json";
import history from "./history.json";
import home from "./home.json";
import lines from "./lines.json";
import more from "./more.json";
import notifications from "./notifications.json";
import payment from "./payment.json";
import pin from "./pin.json";
import points from "./points.json";
import providers from "./providers.json";
import qr from "./qr.json";
import scanner from "./scanner.json";
import schedules from "./schedules.json";
import security from "./security.json";
import shell from "./shell.json";
import transfer from "./transfer.json";
import usage from "./usage.json";
import wallet from "./wallet.json";

export const ru = {
  auth,
  balances,
  calls,
  cards,
  cashback,
  chat,
  common,
  contacts,
  fines,
  history,
  home,
  lines,
  more,
  notifications,
  payment,
  pin,
  points,
  providers,
  qr,
  scanner,
  schedules,
  security,
  shell,
  transfer,
  usage,
  wallet,
};
