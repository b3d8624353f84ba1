#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set. Unless it is set already, that is a
# throwaway PostgreSQL on a free loopback port, removed when the command ends.
# With --durable it has fsync on, and keeps its databases for the next run.
set -euo pipefail
durable=
if [ "${1:-}" = --durable ]; then
  durable=${TMPDIR:-/tmp}/dive-bench-postgres
  shift
fi
[ -z "${TEST_DATABASE_URL:-}" ] || exec "$@"

# Debian keeps the server's programs off the PATH.
for programs in /usr/lib/postgresql/*/bin; do PATH=$programs:$PATH; done
if ! command -v initdb >/dev/null; then
  echo 'Install PostgreSQL 15 or later, or set TEST_DATABASE_URL.' >&2
  exit 1
fi

if [ -n "$durable" ]; then
  folder=$durable
  mkdir -p "$folder"
  chmod 700 "$folder"
  settings='-c shared_buffers=1GB -c max_wal_size=4GB'
else
  folder=$(mktemp -d /tmp/dive-postgres.XXXXXX)
  settings='-c fsync=off'
fi
owner=(env)
if [ "$(id -u)" = 0 ]; then
  # PostgreSQL refuses to run as root.
  chown postgres "$folder"
  owner=(setpriv --reuid postgres --regid postgres --init-groups)
fi
as_owner() { (cd "$folder" && "${owner[@]}" "$@"); }
clean_up() {
  if [ -n "$durable" ]; then
    as_owner pg_ctl stop --silent --pgdata data --mode fast || true
  else
    as_owner pg_ctl stop --silent --pgdata data --mode immediate || true
    rm -rf "$folder"
  fi
}
if [ -n "$durable" ] && as_owner pg_ctl status --pgdata data &>/dev/null; then
  echo "Another run is using $folder." >&2
  exit 1
fi
trap clean_up EXIT

port=$(node -e "const probe = net.createServer().listen(0, '127.0.0.1', () => {
  process.stdout.write(String(probe.address().port));
  probe.close();
})")
[ -d "$folder/data" ] ||
  as_owner initdb --pgdata data --username postgres --auth trust \
    --encoding UTF8 --locale C.UTF-8 --no-sync >/dev/null
as_owner pg_ctl start --silent --wait --pgdata "$folder/data" --log log \
  --options "-h 127.0.0.1 -p $port -k $folder -c max_connections=200 $settings" ||
  { cat "$folder/log" >&2; exit 1; }

# For tests that stop and restart it.
export TEST_PG_CTL="${owner[*]} $(command -v pg_ctl) --silent --wait --pgdata $folder/data --log $folder/log"
TEST_DATABASE_URL=postgres://postgres@127.0.0.1:$port/postgres "$@"
