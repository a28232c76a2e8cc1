import bag from "./bag.svg";
import basket from "./basket.svg";
import bedCover from "./bedCover.svg";
import blanket from "./blanket.svg";
import calendar from "./calendar.svg";
import carpet from "./carpet.svg";
import cart from "./cart.svg";
import cashRegister from "./cashRegister.svg";
import certificate from "./certificate.svg";
import chart from "./chart.svg";
import chat from "./chat.svg";
import clock from "./clock.svg";
import curtain from "./curtain.svg";
import doll from "./doll.svg";
import dress from "./dress.svg";
import dryer from "./dryer.svg";
import foldedClothes from "./foldedClothes.svg";
import gift from "./gift.svg";
import iron from "./iron.svg";
import megaphone from "./megaphone.svg";
import packageTicket from "./package.svg";
import people from "./people.svg";
import priceTag from "./priceTag.svg";
import receipt from "./receipt.svg";
import scale from "./scale.svg";
import scooter from "./scooter.svg";
import search from "./search.svg";
import shield from "./shield.svg";
import shirt from "./shirt.svg";
import shoes from "./shoes.svg";
import spreadsheet from "./spreadsheet.svg";
import store from "./store.svg";
import suit from "./suit.svg";
import supplies from "./supplies.svg";
import trousers from "./trousers.svg";
import truck from "./truck.svg";
import wallet from "./wallet.svg";
import washer from "./washer.svg";

export const illustrations = {
  bag,
  basket,
  bedCover,
  blanket,
  calendar,
  carpet,
  cart,
  cashRegister,
  certificate,
  chart,
  chat,
  clock,
  curtain,
  doll,
  dress,
  dryer,
  foldedClothes,
  gift,
  iron,
  megaphone,
  package: packageTicket,
  people,
  priceTag,
  receipt,
  scale,
  scooter,
  search,
  shield,
  shirt,
  shoes,
  spreadsheet,
  store,
  suit,
  supplies,
  trousers,
  truck,
  wallet,
  washer,
};
