import { Path } from "../../../../shared/components/basics/elements";
import Line from "./Line";
import { CREAM, FLEECE, FUR, WHITE } from "./tones";

const TORSO = "M74 104H126C135 118 139 138 137 154Q100 163 63 154C61 138 65 118 74 104Z";

const sleeve = (color, cuff, width, length = 26) => ({ color, cuff, width, length });

/** Each garment has its own cut, so that it reads without its colour. Colours are keys of `tonesOf`. */
export const CUTS = {
  heavyCoat: {
    sleeve: sleeve("shade", "pale", 25),
    shoes: "shoes",
    isPadded: true,
    draw: (tones) => (
      <>
        <Path
          d="M72 104H128Q142 114 139 130Q146 137 142 145Q148 152 143 159Q147 171 135 173Q100 178 65 173Q53 171 57 159Q52 152 58 145Q54 137 61 130Q58 114 72 104Z"
          fill={tones.main}
        />
        <Line
          d="M62 130Q100 138 138 130M59 145Q100 153 141 145M58 159Q100 167 142 159M100 120V174"
          color={tones.deep}
          width={2.2}
        />
      </>
    ),
  },
  warmCoat: {
    sleeve: sleeve("shade", "deep", 21),
    shoes: "shoes",
    draw: (tones) => (
      <>
        <Path
          d="M74 104H126C135 120 140 146 142 165Q142 169 138 170Q100 176 62 170Q58 169 58 165C60 146 65 120 74 104Z"
          fill={tones.main}
        />
        <Line d="M100 120V172M70 153L78 155M130 153L122 155" color={tones.deep} />
        <Line d="M95 134H105M95 146H105M95 158H105" color={CREAM} width={3.6} />
      </>
    ),
  },
  jacket: {
    sleeve: sleeve("shade", "deep", 20),
    shoes: "knit",
    draw: (tones) => (
      <>
        <Path d={TORSO} fill={tones.main} />
        <Path d="M89 108H111V158Q100 159 89 158Z" fill={FLEECE} />
        <Path
          d="M72 106L90 110V130L81 122L75 124ZM128 106L110 110V130L119 122L125 124Z"
          fill={tones.deep}
        />
        <Line d="M65 153Q76 156 87 156.5M135 153Q124 156 113 156.5" color={tones.deep} width={6} />
        <Line d="M77 136L73 144M123 136L127 144" color={tones.pale} />
      </>
    ),
  },
  lightJacket: {
    sleeve: sleeve("light", "main", 20),
    shoes: "shoes",
    draw: (tones) => (
      <>
        <Path d={TORSO} fill={tones.light} />
        <Path d="M65.5 126Q100 133 134.5 126L137.3 141Q100 149 62.7 141Z" fill={tones.main} />
        <Line
          d="M69 137L76.5 133L84 140L92 134.5L100 141L108 134.5L116 140L123.5 133L131 137"
          color={WHITE}
        />
        <Line d="M66 154Q100 162 134 154M80 112Q100 122 120 112" color={tones.main} width={7} />
      </>
    ),
  },
  tShirt: {
    sleeve: sleeve("shade", "shade", 21, 16),
    shoes: "knit",
    mood: "glad",
    draw: (tones) => (
      <>
        <Path d={TORSO} fill={tones.main} />
        <Path d="M84 109Q100 128 116 109Z" fill={FUR} stroke={tones.pale} strokeWidth={3} />
        <Path d="M90 143A10 10 0 0 1 110 143Z" fill={tones.shell} />
        <Line
          d="M84 147H116M100 129V126.5M89 133.5L87 131.5M111 133.5L113 131.5"
          color={tones.pale}
        />
      </>
    ),
  },
  lightClothing: {
    shoes: "knit",
    mood: "glad",
    draw: (tones) => (
      <>
        <Path d={TORSO} fill={FUR} />
        <Path
          d="M79 108H87C88 128 112 128 113 108H121C122 122 128 129 135.5 131Q138 143 137 154Q100 163 63 154Q62 143 64.5 131C72 129 78 122 79 108Z"
          fill={tones.pale}
        />
        <Line d="M66 135Q100 141 134 135M64.5 146Q100 153 135.5 146" color={tones.main} width={4} />
      </>
    ),
  },
  pyjamas: {
    sleeve: sleeve("pale", "main", 20),
    trousers: "pale",
    shoes: "main",
    mood: "sleepy",
    draw: (tones) => (
      <>
        <Path d={TORSO} fill={tones.pale} />
        <Line
          d="M77 112Q70 132 72 154M88 114Q84 134 85 156M112 114Q116 134 115 156M123 112Q130 132 128 154"
          color={tones.light}
          width={4}
        />
        <Line d="M65 154Q100 163 135 154" color={tones.light} width={5} />
        <Path
          d="M76 108H124Q122 124 111 124Q103 124 100 116Q97 124 89 124Q78 124 76 108Z"
          fill={tones.main}
        />
        <Line d="M100 129v.1M100 139v.1M100 149v.1" color={tones.main} width={4.5} />
      </>
    ),
  },
};
