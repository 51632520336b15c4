// Model-written, in ARPAbet.

/** Put first: the word that a small child means, a mistake put right, or a word that the dictionary lacks. */
export const PREFERRED = `
  bows B OW1 Z, bow B OW1, close K L OW1 Z, dada D AE1 D AH0, desert D EH1 Z ER0 T, dove D AH1 V,
  excuse IH0 K S K Y UW1 Z, herbs ER1 B Z, herb ER1 B, job JH AA1 B, lead L IY1 D, live L IH1 V, mama M AA1 M AH0,
  minute M IH1 N AH0 T, nana N AE1 N AH0, nice N AY1 S, orange AO1 R IH0 N JH, our AW1 ER0, polish P AA1 L IH0 SH,
  present P R EH1 Z AH0 N T, reading R IY1 D IH0 NG, read R IY1 D, record R EH1 K ER0 D, route R UW1 T, tears T IH1 R Z,
  tear T IH1 R, use Y UW1 Z, us AH1 S, vase V EY1 S, wind W IH1 N D, with W IH1 TH, wound W UW1 N D
`;

/** The dictionary's own pronunciations of these are wrong or missing, and are not offered. */
export const REPLACED = `
  achoo AH0 CH UW1, aeroplane EH1 R AH0 P L EY1 N, aubergine OW1 B ER0 ZH IY1 N, baa B AA1, biscuit B IH1 S K IH0 T,
  boing B OY1 NG, booger B UH1 G ER0, boohoo B UW1 HH UW1, bowwow B AW1 W AW1, brr B ER1, budgie B AH1 JH IY0,
  choo CH UW1, color K AH1 L ER0, conker K AA1 NG K ER0, courgette K AO0 R ZH EH1 T, cucumber K Y UW1 K AH1 M B ER0,
  dogs D AO1 G Z, doorknob D AO1 R N AA1 B, duckies D AH1 K IY0 Z, duvet D UW0 V EY1, engine EH1 N JH IH0 N,
  fizzy F IH1 Z IY0, good G UH1 D, grr G ER1, hamburger HH AE1 M B ER1 G ER0, hoover HH UW1 V ER0, huge HH Y UW1 JH,
  icky IH1 K IY0, kerb K ER1 B, ladybird L EY1 D IY0 B ER1 D, lollypop L AA1 L IY0 P AA1 P, lolly L AA1 L IY0,
  maths M AE1 TH S, miaow M IY0 AW1, mmm M, moo M UW1, munchkin M AH1 N CH K IH0 N, nappy N AE1 P IY0, oink OY1 NG K,
  peekaboo P IY1 K AH0 B UW1, penguin P EH1 NG G W IH0 N, piano P IY0 AE1 N OW0, plait P L AE1 T,
  playground P L EY1 G R AW1 N D, pram P R AE1 M, pretzel P R EH1 T S AH0 L, pushchair P UH1 SH CH EH1 R,
  pyjamas P AH0 JH AA1 M AH0 Z, raccoon R AH0 K UW1 N, racoon R AH0 K UW1 N, robot R OW1 B AA1 T,
  sandpit S AE1 N D P IH1 T, shh SH, shush SH UH1 SH, sh SH, spinach S P IH1 N IH0 CH, spring S P R IH1 NG,
  squish S K W IH1 SH, teepee T IY1 P IY1, telly T EH1 L IY0, thirty TH ER1 T IY0, tissue T IH1 SH UW0,
  toothache T UW1 TH EY1 K, toucan T UW1 K AE1 N, tricycle T R AY1 S IH0 K AH0 L, tyre T AY1 ER0, uh AH1,
  umbrella AH1 M B R EH1 L AH0, usual Y UW1 ZH UW0 AH0 L, vroom V R UW1 M, walnut W AO1 L N AH1 T,
  wellies W EH1 L IY0 Z, welly W EH1 L IY0, woof W UH1 F, yoghurt Y OW1 G ER0 T, yuck Y AH1 K,
  zookeeper Z UW1 K IY1 P ER0
`;

/** To a therapist "st" and "dr" are clusters, not "street" and "drive". */
export const ABBREVIATIONS = ['st', 'dr', 'mt', 'ft', 'cr', 'th', 'ng', 'ss'];
