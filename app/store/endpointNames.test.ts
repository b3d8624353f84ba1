import {readdirSync} from 'node:fs';
import {api} from './api';

// RTK Query would silently keep the first, whichever area loaded first.
test('no two areas use the same endpoint name', () => {
  const inject = api.injectEndpoints;
  const injections = jest
    .spyOn(api, 'injectEndpoints')
    .mockImplementation(area => inject({...area, overrideExisting: 'throw'}));
  const files = readdirSync(__dirname, {recursive: true, encoding: 'utf8'});
  for (const file of files.filter(name => /(?<!\.test)\.ts$/.test(name))) {
    expect(() => require(`./${file}`)).not.toThrow();
  }
  expect(injections).toHaveBeenCalled();
});
