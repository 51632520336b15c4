// Shows what the app's domain code makes of an input, one JSON object a line.
type Verb = (args: string[]) => Iterable<object> | Promise<Iterable<object>>;

const USAGE = 'Usage: inspect words FILE… | clip FILE.wav… | sounds LANGUAGE | suggest LANGUAGE SOUND POSITION';
const VERBS = ['words', 'clip', 'sounds', 'suggest'];

async function main([name = '', ...args]: string[]): Promise<void> {
  if (!VERBS.includes(name)) throw new Error(USAGE);
  const { inspect } = (await import(`./inspect/${name}.ts`)) as { inspect: Verb };
  for (const line of await inspect(args)) console.log(JSON.stringify(line));
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
