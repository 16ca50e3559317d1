import en from "../assets/mottos.en.json";
import ru from "../assets/mottos.ru.json";

export function mottoFor(dayOfYear, language) {
  const mottos = language === "ru" ? ru : en;
  return mottos[(dayOfYear - 1) % mottos.length];
}
