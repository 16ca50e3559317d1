import { Path } from "../../../shared/components/basics/elements";

// What hangs under the cloud, left to right; more marks mean heavier weather.
const ROWS = {
  48: ["flake"],
  51: ["mist"],
  53: ["mist", "mist"],
  55: ["mist", "mist", "mist"],
  56: ["mist", "flake"],
  57: ["mist", "flake", "mist"],
  61: ["drop"],
  63: ["drop", "drop"],
  65: ["drop", "drop", "drop"],
  66: ["drop", "flake"],
  67: ["drop", "flake", "drop"],
  71: ["flake"],
  73: ["flake", "flake"],
  75: ["flake", "flake", "flake"],
  77: ["grain", "grain", "grain"],
  80: ["drop"],
  81: ["drop", "drop"],
  82: ["drop", "drop", "drop"],
  85: ["flake", "flake"],
  86: ["flake", "flake", "flake"],
  95: ["bolt"],
  96: ["drop", "bolt", "drop"],
  99: ["bolt", "drop", "bolt"],
};

// Paths are relative to the middle of the mark's place in the row.
const MARKS = {
  mist: { d: "m-1 -4l-.8 2.4m4 3.4l-.8 2.4", tone: "rain", width: 3 },
  drop: {
    d: "m0 -5c1.5 2.2 3.2 4.2 3.2 6.3a3.2 3.2 0 0 1 -6.4 0c0 -2.1 1.7 -4.1 3.2 -6.3z",
    tone: "rain",
    width: 1.2,
  },
  flake: { d: "m0 -4.6v9.2m-4 -6.9l8 4.6m0 -4.6l-8 4.6", tone: "snow", width: 2 },
  grain: { d: "m-2 -2.5h.1m4 6h.1", tone: "snow", width: 4 },
  bolt: { d: "m-1.5 -6.5h5l-2.5 4.8h4l-8 8.7l1.7 -6h-3.5z", tone: "spark", width: 1.4 },
};

const STEP = 12.5;
const ROUND = { strokeLinecap: "round", strokeLinejoin: "round" };

export default function ConditionMarks({ code, kind, tones }) {
  if (kind === "unknown") {
    return (
      <Path
        d="M19.5 20.5C19.5 15 27.5 15 27.5 20.3C27.5 23.5 23.5 23.5 23.5 27M23.5 32v.1"
        fill="none"
        stroke={tones.cutout}
        strokeWidth={2.8}
        {...ROUND}
      />
    );
  }
  const row = ROWS[code] ?? [];
  const first = kind === "fog" ? 38 : 24 - (STEP * (row.length - 1)) / 2;

  return (
    <>
      {kind === "fog" && (
        <Path
          d={row.length ? "M7 36.5H28M13 43H29" : "M7 36.5H35M14 43H41"}
          stroke={tones.fog}
          strokeWidth={3.2}
          {...ROUND}
        />
      )}
      {row.map((name, index) => {
        const { d, tone, width } = MARKS[name];
        const x = first + index * STEP;
        return (
          <Path
            key={x}
            d={`M${x} 40${d}`}
            fill={tones[tone]}
            stroke={tones[tone]}
            strokeWidth={width}
            {...ROUND}
          />
        );
      })}
    </>
  );
}
