const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const importSort = require("eslint-plugin-simple-import-sort");
const typescriptEslint = require("typescript-eslint");

const UI_DIRECTORIES = ["components", "constants", "contexts", "hooks"];
const PRODUCTION_PATHS = ["index.ts", "app", ...UI_DIRECTORIES, "services", "domain", "functions/src"];

// Imports run one way: app → components, contexts, hooks → services → domain ← functions.
const IMPORT_ZONES = [
  { target: PRODUCTION_PATHS, from: ["dev", "test", "bench"] },
  { target: ["index.ts", "app", ...UI_DIRECTORIES, "services", "domain"], from: ["functions"] },
  { target: UI_DIRECTORIES, from: ["app"] },
  { target: ["services"], from: ["app", ...UI_DIRECTORIES] },
  { target: ["domain", "functions/src"], from: ["app", ...UI_DIRECTORIES, "services"] },
];

module.exports = defineConfig(
  { ignores: ["**/lib", "**/.expo", "dist", "test-results"] },
  expoConfig,
  {
    plugins: { "simple-import-sort": importSort },
    settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules"] },
    rules: {
      curly: "error",
      "simple-import-sort/imports": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.source.json", tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      // react-native-svg deprecates `x` and `y` as transforms, and the rule mistakes the position of a `Rect` for them.
      "@typescript-eslint/no-deprecated": ["error", { allow: ["x", "y"] }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
    },
  },
  {
    files: ["test/**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.strict],
  },
  {
    files: ["{app,components,contexts,hooks}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: ["firebase/*"], message: "Use the Backend adapter." }] },
      ],
    },
  },
);
