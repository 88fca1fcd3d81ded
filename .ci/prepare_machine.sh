# Sourced by .ci/run. Installs and starts whatever the machine lacks, apart from Node.js and Python.

run_as_root() {
  if ((EUID == 0)); then "$@"; else sudo "$@"; fi
}

has_command() {
  command -v "$1" >/dev/null
}

install_system_packages() {
  local packages=()
  has_command chromium || packages+=(chromium)
  has_command pg_ctlcluster || packages+=(postgresql)
  has_command redis-server || packages+=(redis-server)
  has_command tesseract || packages+=(tesseract-ocr)
  python3 -c 'import ensurepip' 2>/dev/null || packages+=(python3-venv)
  if ((${#packages[@]} > 0)); then
    run_as_root apt-get update -qq
    run_as_root env DEBIAN_FRONTEND=noninteractive apt-get install -qq --no-install-recommends "${packages[@]}"
  fi
}

install_pdm() {
  if ! pdm --version &>/dev/null; then
    python3 -m venv build/pdm
    build/pdm/bin/pip install --quiet pdm
    pdm() { build/pdm/bin/pdm "$@"; }
  fi
}

start_postgresql() {
  pg_isready --quiet ||
    run_as_root pg_ctlcluster --skip-systemctl-redirect "$(ls /etc/postgresql | tail -1)" main start
  # The default DATABASE_URL connects as the current user.
  psql --dbname postgres --command '' 2>/dev/null ||
    run_as_root runuser -u postgres -- createuser --superuser "$(id -un)"
}

start_redis() {
  redis-cli ping &>/dev/null || redis-server --daemonize yes --bind 127.0.0.1 -::1 --save ''
}

install_system_packages
install_pdm
[[ -v DATABASE_URL ]] || start_postgresql
[[ -v REDIS_URL ]] || start_redis
