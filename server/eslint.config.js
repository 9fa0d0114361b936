import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';
import packageJson from './package.json' with { type: 'json' };

export default defineConfig(
  { ignores: ['dist/', 'storage/', '.cache/', '**/generated/'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  { languageOptions: { parserOptions: { tsconfigRootDir: import.meta.dirname } } },
  {
    files: ['src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-imports': [
        'error',
        {
          // Production installs no development packages.
          paths: Object.keys(packageJson.devDependencies),
          patterns: [
            { group: ['**/dev/**', '**/test/**'], message: 'src/ must not import dev/ or test/.' },
          ],
        },
      ],
    },
  },
);
