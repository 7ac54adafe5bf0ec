"""Enable search extensions"""

from alembic import op

revision = "0001"
down_revision = None

# All are trusted extensions: the owner of the database can create them without being a superuser.
EXTENSIONS = ["btree_gist", "cube", "pg_trgm"]


def upgrade() -> None:
    for extension in EXTENSIONS:
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    # The chord between two unit vectors, which GiST can sort by, grows with great-circle distance.
    op.execute("""
        CREATE FUNCTION build_unit_vector(lat float8, lng float8) RETURNS cube
        IMMUTABLE PARALLEL SAFE
        RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION build_unit_vector")
    for extension in EXTENSIONS:
        op.execute(f"DROP EXTENSION {extension}")
