const { readdirSync } = require('node:fs');
const path = require('node:path');

const src = name => `./src/${name}`;

// Each layer, and the layers above it that it may not import.
const shared = ['components', 'hooks', 'theme', 'i18n'];
const layers = {
  domain: ['db', 'api', 'store', 'features', 'navigation', ...shared],
  db: ['api', 'store', 'features', 'navigation', ...shared],
  api: ['db', 'store', 'features', 'navigation', ...shared],
  store: ['features', 'navigation', 'components', 'hooks'],
  theme: ['db', 'api', 'store', 'features', 'navigation', 'components'],
  i18n: ['db', 'api', 'store', 'features', 'navigation', 'components'],
  components: ['db', 'api', 'store', 'features', 'navigation'],
  hooks: ['db', 'api', 'features', 'navigation'],
  features: ['db', 'navigation'],
};
const features = readdirSync(path.join(__dirname, 'src/features'));

const zones = [
  ...Object.entries(layers).map(([layer, above]) => ({
    target: src(layer),
    from: above.map(src),
  })),
  ...features.map(feature => ({
    target: src(`features/${feature}`),
    from: src('features'),
    except: [`./${feature}`],
    message: 'What two features share moves down.',
  })),
  {
    target: './relay',
    from: './src',
    except: ['./api/contract.ts', './domain/catalogue.ts'],
  },
  { target: './src', from: ['./relay', './web', './scripts', './bench'] },
];

const wholeLibraries = [
  'lucide-react-native',
  '@gluestack-ui/themed',
  'date-fns',
  'date-fns/locale',
].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Metro bundles the whole package: import the one module.',
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist', '!.storybook', '!.eslintrc.js'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],

    'react/react-in-jsx-scope': 'off',
    'no-void': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: wholeLibraries },
        ],
      },
    },
    {
      files: ['src/**/*.tsx'],
      excludedFiles: ['*.stories.tsx', '**/__tests__/**'],
      // Text goes through i18next.
      rules: { 'react/jsx-no-literals': 'error' },
    },
    {
      files: ['*.view.tsx'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: ['**/store/*', '**/api/*', '@react-navigation/*'],
          },
        ],
      },
    },
    {
      files: ['**/__tests__/**', 'test-support/**'],
      env: { jest: true, node: true },
      rules: { 'import/no-restricted-paths': 'off' },
    },
  ],
};
