version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errname
    - errorlint
    - exhaustive
    - forbidigo
    - gocritic
    - gosec
    - intrange
    - modernize
    - nilerr
    - nilnil
    - noctx
    - nolintlint
    - predeclared
    - revive
    - sloglint
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
    - wastedassign
  settings:
    depguard:
      rules:
        production:
          files: ['**/internal/**', '**/cmd/**']
          deny:
            - pkg: offing/server/dev
              desc: production code must work without the development tooling
    exhaustive:
      default-signifies-exhaustive: true
    forbidigo:
      forbid:
        - pattern: ^gin\.(Default|Logger|Recovery)$
          msg: logs client addresses, query strings or headers
    gocritic:
      disabled-checks:
        - dupSubExpr # Reports the checks that cgo generates.
    gosec:
      excludes:
        - G104 # Duplicates errcheck.
        - G115 # Binary formats convert between integer sizes throughout.
        - G301 # The API may read the grid directory as another user than the worker,
        - G302 # so its directories and files are
        - G306 # world-readable.
        - G304 # Paths come from the operator's configuration.
        - G404 # math/rand is for simulations; secrets and jitter use crypto/rand.
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    generated: strict
    presets: [comments, std-error-handling]
    rules:
      - path: _test\.go$
        linters: [gosec, noctx, unparam]
      # Tests compare decoded values that must be exact.
      - linters: [testifylint]
        text: float-compare

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [offing/server]
