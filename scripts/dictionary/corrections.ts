// Model-written, in ARPAbet.

/** Put first: the word that a small child means, a mistake put right, or a word that the dictionary lacks. */
export const PREFERRED = `
  bow B OW1, wind W IH1 N D, read R IY1 D, tear T IH1 R, live L IH1 V, lead L IY1 D, close K L OW1 Z, use Y UW1 Z,
  dove D AH1 V, wound W UW1 N D, present P R EH1 Z AH0 N T, desert D EH1 Z ER0 T, minute M IH1 N AH0 T,
  record R EH1 K ER0 D, excuse IH0 K S K Y UW1 Z, polish P AA1 L IH0 SH, nice N AY1 S, job JH AA1 B, our AW1 ER0,
  reading R IY1 D IH0 NG, tears T IH1 R Z, bows B OW1 Z, with W IH1 TH, herb ER1 B, herbs ER1 B Z, us AH1 S,
  orange AO1 R IH0 N JH, mama M AA1 M AH0, nana N AE1 N AH0, dada D AE1 D AH0, vase V EY1 S, route R UW1 T
`;

/** The dictionary's own pronunciations of these are wrong or missing, and are not offered. */
export const REPLACED = `
  baa B AA1, shh SH, sh SH, mmm M, brr B ER1, grr G ER1, achoo AH0 CH UW1, choo CH UW1, moo M UW1, oink OY1 NG K,
  vroom V R UW1 M, woof W UH1 F, boing B OY1 NG, uh AH1, yuck Y AH1 K, peekaboo P IY1 K AH0 B UW1,
  nappy N AE1 P IY0, pyjamas P AH0 JH AA1 M AH0 Z, aeroplane EH1 R AH0 P L EY1 N, yoghurt Y OW1 G ER0 T,
  ladybird L EY1 D IY0 B ER1 D, welly W EH1 L IY0, wellies W EH1 L IY0 Z, pushchair P UH1 SH CH EH1 R,
  courgette K AO0 R ZH EH1 T, aubergine OW1 B ER0 ZH IY1 N, lolly L AA1 L IY0, telly T EH1 L IY0, tyre T AY1 ER0,
  conker K AA1 NG K ER0, duvet D UW0 V EY1, hoover HH UW1 V ER0, kerb K ER1 B, plait P L AE1 T, maths M AE1 TH S,
  toucan T UW1 K AE1 N, squish S K W IH1 SH, sandpit S AE1 N D P IH1 T, zookeeper Z UW1 K IY1 P ER0, budgie B AH1 JH IY0,
  tissue T IH1 SH UW0, thirty TH ER1 T IY0, umbrella AH1 M B R EH1 L AH0, cucumber K Y UW1 K AH1 M B ER0,
  spring S P R IH1 NG, piano P IY0 AE1 N OW0, good G UH1 D, color K AH1 L ER0, robot R OW1 B AA1 T, usual Y UW1 ZH UW0 AH0 L,
  doorknob D AO1 R N AA1 B, walnut W AO1 L N AH1 T, hamburger HH AE1 M B ER1 G ER0, penguin P EH1 NG G W IH0 N,
  tricycle T R AY1 S IH0 K AH0 L, raccoon R AH0 K UW1 N, playground P L EY1 G R AW1 N D, engine EH1 N JH IH0 N,
  biscuit B IH1 S K IH0 T, pretzel P R EH1 T S AH0 L, spinach S P IH1 N IH0 CH, huge HH Y UW1 JH,
  miaow M IY0 AW1, shush SH UH1 SH, bowwow B AW1 W AW1, booger B UH1 G ER0, teepee T IY1 P IY1, fizzy F IH1 Z IY0,
  pram P R AE1 M,
  toothache T UW1 TH EY1 K, dogs D AO1 G Z, duckies D AH1 K IY0 Z, icky IH1 K IY0, boohoo B UW1 HH UW1, lollypop L AA1 L IY0 P AA1 P, munchkin M AH1 N CH K IH0 N, racoon R AH0 K UW1 N
`;

/** To a therapist "st" and "dr" are clusters, not "street" and "drive". */
export const ABBREVIATIONS = ['st', 'dr', 'mt', 'ft', 'cr', 'th', 'ng', 'ss'];
