const KEPT_IN_CAPITALS =
  /^(US|USA|USFS|BLM|NPS|NRT|NST|ATV|OHV|ORV|CCC|PCT|CDT|NE|NW|SE|SW|II|III|IV)$/;

/** A name that came all in capitals, in title case. Any other is left as it is. */
export const readableName = (name: string) =>
  /[a-z]/.test(name)
    ? name
    : name.replace(/[^\s\-/(),]+/g, (word) =>
        KEPT_IN_CAPITALS.test(word) || /\d(?!(\d*(ST|ND|RD|TH))$)/.test(word)
          ? word
          : word[0] + word.slice(1).toLowerCase(),
      );
