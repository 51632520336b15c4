/** Keeps each answer for as long as the object that it was asked about lives. */
export function remember<Owner extends object, Answer, Detail = void>(
  work: (owner: Owner, detail: Detail) => Answer,
): (owner: Owner, detail: Detail) => Answer {
  const byDetail = new Map<Detail, WeakMap<Owner, Answer>>();
  return (owner, detail) => {
    let answers = byDetail.get(detail);
    if (!answers) byDetail.set(detail, (answers = new WeakMap()));
    let answer = answers.get(owner);
    if (answer === undefined) answers.set(owner, (answer = work(owner, detail)));
    return answer;
  };
}
